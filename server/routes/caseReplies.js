// The reply about one case, as its reader may see it now. It is null-valued when they may not.

const { notFound } = require("../errors");
const DefectSerializer = require("../serializers/DefectSerializer");
const JobSerializer = require("../serializers/JobSerializer");
const DefectReadService = require("../services/defects/DefectReadService");
const JobService = require("../services/defects/JobService");

const notesOf = async (jobs) => (await JobService.notesOf(jobs)).map(JobSerializer.note);

/** What is sent beside a job, or a list of them. */
const besideJobs = async (jobs) => ({
  facts: jobs.map(JobSerializer.facts),
  notes: await notesOf(jobs),
});

async function jobReply(job, caller) {
  if (!job) return { job: null, notes: [] };
  return { job: JobSerializer.job(job, caller), ...(await besideJobs([job])) };
}

async function caseReply(caller, id) {
  if (caller.role === "contractor") return jobReply(await JobService.find(caller, id), caller);
  const defect = await DefectReadService.find(caller, id);
  return { defect: defect && DefectSerializer.detail(defect, caller) };
}

/** As `caseReply`, but a case out of reach is a 404. */
async function requireCase(caller, id) {
  const reply = await caseReply(caller, id);
  if (reply.defect ?? reply.job) return reply;
  throw notFound("job" in reply ? "job" : "case");
}

module.exports = { besideJobs, jobReply, caseReply, requireCase };
