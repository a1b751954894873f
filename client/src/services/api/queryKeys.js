// Keys of the cached reads that several features share. The outbox writes replies into the
// defect and job ones, so their shapes are fixed.

export const queryKeys = {
  defects: ["defects"],
  defectLists: ["defects", "list"],
  defectList: (filters) => ["defects", "list", "filtered", filters],
  unitDefects: (unitId) => ["defects", "list", "unit", unitId],
  defect: (id) => ["defects", "detail", id],
  jobs: ["jobs"],
  jobLists: ["jobs", "list"],
  jobList: (filters) => ["jobs", "list", filters],
  jobDetails: ["jobs", "detail"],
  job: (id) => ["jobs", "detail", id],
  firms: (developmentId) => ["firms", developmentId ?? "mine"],
  catalogue: (developmentId) => ["catalogue", developmentId],
  units: (developmentId) => ["units", developmentId],
};

/** The `meta` of a query that shows one case. */
export const aboutCase = (defectId) => ({ follows: ["defect"], defectId });
