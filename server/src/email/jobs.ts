import { runOwnerTransaction } from '../database/transaction';
import type { JobDefinitions } from '../jobs/jobDefinitions';
import type { EmailLog } from '../types/api.generated';
import type { Dependencies } from '../types/dependencies';
import { enqueueReminderEmail } from './appointmentEmails';
import { composeAppointmentEmail } from './composeEmail';
import { updateEmailLog } from './queries';
import type { AppointmentEmail } from './types';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      send_appointment_email: AppointmentEmail;
      remind_client: { ownerId: string; appointmentId: string; start: string };
    }
  }
}

const MAX_SEND_ATTEMPTS = 3;

export function createEmailJobs(dependencies: Dependencies): JobDefinitions {
  const { config, pool, logger, mailTransport } = dependencies;

  function recordAttempt(email: AppointmentEmail, state: EmailLog['state'], attempts: number) {
    return runOwnerTransaction(pool, email.appointment.ownerId, (transaction) =>
      updateEmailLog(transaction, email.emailLogId, { state, attempts }),
    );
  }

  /**
   * Throwing makes the queue retry with backoff. The last failure completes the job instead, so
   * that its payload, which holds personal data, is deleted.
   */
  async function sendEmail(email: AppointmentEmail, attempts: number) {
    try {
      await mailTransport.sendMail(composeAppointmentEmail(config, email));
    } catch (error) {
      const isLastAttempt = attempts >= MAX_SEND_ATTEMPTS;
      await recordAttempt(email, isLastAttempt ? 'failed' : 'queued', attempts);
      if (!isLastAttempt) throw error;
      logger.warn({ err: error, emailLogId: email.emailLogId }, 'Mail failed permanently');
      return;
    }
    await recordAttempt(email, 'sent', attempts);
  }

  return {
    tasks: {
      send_appointment_email: (email, { job }) => sendEmail(email, job.attempts),
      remind_client: ({ ownerId, appointmentId, start }) =>
        runOwnerTransaction(pool, ownerId, (transaction) =>
          enqueueReminderEmail(transaction, appointmentId, start),
        ),
    },
  };
}
