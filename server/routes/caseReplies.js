// The reply about one case, as its reader may see it now. It is null-valued when they may not.

const { notFound } = require("../errors");
const CommentSerializer = require("../serializers/CommentSerializer");
const DefectSerializer = require("../serializers/DefectSerializer");
const JobSerializer = require("../serializers/JobSerializer");
const CommentService = require("../services/defects/CommentService");
const DefectReadService = require("../services/defects/DefectReadService");
const JobService = require("../services/defects/JobService");

async function notesOf(jobs, caller) {
  const notes = (await JobService.notesOf(caller, jobs)).map(JobSerializer.note);
  const comments = await CommentService.ofJobs(caller, jobs);
  const said = comments.map((comment) => CommentSerializer.onJob(comment, caller));
  return [...notes, ...said].sort((a, b) => a.at - b.at);
}

/** What is sent beside a job, or a list of them. */
const besideJobs = async (jobs, caller) => ({
  facts: jobs.map(JobSerializer.facts),
  notes: await notesOf(jobs, caller),
});

async function jobReply(job, caller) {
  if (!job) return { job: null, notes: [] };
  return { job: JobSerializer.job(job, caller), ...(await besideJobs([job], caller)) };
}

async function caseReply(caller, id) {
  if (caller.role === "contractor") return jobReply(await JobService.find(caller, id), caller);
  const defect = await DefectReadService.find(caller, id);
  if (!defect) return { defect: null };
  const said = defect.hasComments ? await CommentService.ofCase(caller, defect) : [];
  const comments = said.map((comment) => CommentSerializer.onCase(comment, caller));
  return { defect: { ...DefectSerializer.detail(defect, caller), comments } };
}

/** As `caseReply`, but a case out of reach is a 404. */
async function requireCase(caller, id) {
  const reply = await caseReply(caller, id);
  if (reply.defect ?? reply.job) return reply;
  throw notFound("job" in reply ? "job" : "case");
}

module.exports = { besideJobs, jobReply, caseReply, requireCase };
