import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import type { Context } from '../services/context.js';
import { periodicJobs, queuedJobs } from './jobList.js';

const WORKER_CONCURRENCY = 4;

function createTaskList(context: Context): TaskList {
  const taskList: TaskList = {};
  for (const [name, runJob] of Object.entries(queuedJobs)) {
    // enqueueJob checked the payload's type when it stored the job.
    taskList[name] = (payload) => runJob(context, payload as never);
  }
  for (const [name, job] of Object.entries(periodicJobs)) {
    taskList[name] = () => job.run(context);
  }
  return taskList;
}

export function createWorkerOptions(context: Context): RunnerOptions {
  return {
    pgPool: context.pool,
    taskList: createTaskList(context),
    noHandleSignals: true,
    // The worker's own messages quote error text, which can hold personal data.
    logger: new Logger(({ taskIdentifier }) => (level, _message, metadata) => {
      if (String(level) === 'error') {
        context.logger.error({ jobName: taskIdentifier, err: metadata?.error }, 'Job worker error');
      }
    }),
  };
}

export function startWorker(context: Context): Promise<Runner> {
  const cronItems = Object.entries(periodicJobs).map(([task, { schedule }]) => ({
    task,
    match: schedule,
    options: { backfillPeriod: 0, jobKey: task },
  }));
  return run({
    ...createWorkerOptions(context),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}
