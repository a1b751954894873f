// The server sends each job's facts beside it. Here they join the job, so that the rules and the
// screens read a job as they read a defect.

export default function withFacts({ facts, ...reply }) {
  if (!facts) return reply;
  const factsOf = new Map(facts.map(({ defectId, ...own }) => [defectId, own]));
  const joined = (job) => ({ ...job, ...factsOf.get(job.id) });
  return reply.jobs
    ? { ...reply, jobs: reply.jobs.map(joined) }
    : { ...reply, job: joined(reply.job) };
}
