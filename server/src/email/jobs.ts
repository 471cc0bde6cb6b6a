import { runOwnerTransaction } from '../database/transaction';
import type { JobDefinitions } from '../jobs/jobDefinitions';
import { selectStudio } from '../studio/queries';
import type { EmailLog } from '../types/api.generated';
import type { Dependencies } from '../types/dependencies';
import { enqueueReminderEmail } from './appointmentEmails';
import { composeAppointmentEmail } from './composeEmail';
import { checkEmailSent, updateEmailLog } from './queries';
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

  /** The studio's link may have changed since the mail was queued, or gone with the account. */
  async function refreshStudioSlug(email: AppointmentEmail): Promise<AppointmentEmail> {
    const studio = await selectStudio(pool, email.appointment.ownerId, config.publicUrl);
    return { ...email, appointment: { ...email.appointment, slug: studio?.slug ?? null } };
  }

  /**
   * Throwing makes the queue retry with backoff. The last failure completes the job instead, so
   * that its payload, which holds personal data, is deleted.
   */
  async function sendEmail(email: AppointmentEmail, attempts: number) {
    // The job runs again when its process ends before the queue has recorded its completion.
    if (await checkEmailSent(pool, email.emailLogId)) return;
    try {
      await mailTransport.sendMail(composeAppointmentEmail(config, await refreshStudioSlug(email)));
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
