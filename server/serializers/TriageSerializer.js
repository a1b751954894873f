// What staff receive of a page of new cases.

const DefectSerializer = require("./DefectSerializer");
const JobSerializer = require("./JobSerializer");
const PhotoSerializer = require("./PhotoSerializer");

class TriageSerializer {
  static page({ cases, twins, nextCursor }, caller) {
    const rows = DefectSerializer.rows(
      cases.map(({ defect }) => defect),
      caller,
    );
    return {
      cases: cases.map(({ defect, order, job, twinIds }, index) => ({
        defect: {
          ...rows[index],
          photos: (defect.photos ?? []).map((photo) => PhotoSerializer.original(photo, caller)),
        },
        order,
        job: JobSerializer.job(job, caller),
        twinIds,
      })),
      twins: DefectSerializer.rows(twins, caller),
      nextCursor,
    };
  }
}

module.exports = TriageSerializer;
