import { renderMail } from '../email/mailLayout';
import type { JobDefinitions } from '../jobs/jobDefinitions';
import { decryptText } from '../security/encryption';
import type { Dependencies } from '../types/dependencies';
import { createAppleClient } from './apple/appleClient';
import { insertPasswordReset } from './passwordResetQueries';
import { selectCredentialsByEmail } from './userQueries';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      send_password_reset: { email: string };
      revoke_apple_grant: { encryptedToken: string };
      delete_expired_rows: unknown;
    }
  }
}

export function createAccountJobs({ config, pool, mailTransport }: Dependencies): JobDefinitions {
  /** The lookup is in the job, so that the request's duration does not reveal an account. */
  async function sendPasswordReset({ email }: { email: string }) {
    const credentials = await selectCredentialsByEmail(pool, email);
    if (!credentials) return;
    const token = await insertPasswordReset(pool, credentials.id);
    await mailTransport.sendMail({
      to: email,
      subject: 'Reset your Lashline password',
      ...renderMail({
        senderName: 'Lashline',
        heading: 'Choose a new password',
        introduction: 'The link works once, for the next hour.',
        action: { label: 'Reset password', url: `${config.publicUrl}/reset-password/${token}` },
        footnote: "If you didn't ask for this, ignore it. Your password stays the same.",
      }),
    });
  }

  async function revokeAppleGrant({ encryptedToken }: { encryptedToken: string }) {
    if (!config.apple) throw new Error('Revoking an Apple grant requires the APPLE_* settings');
    const refreshToken = await decryptText(encryptedToken, config.secretKey);
    await createAppleClient(config.apple).revokeRefreshToken(refreshToken);
  }

  /** A job that has used all its attempts is deleted too, because its payload can hold addresses. */
  async function deleteExpiredRows() {
    await pool.query(`
      DELETE FROM password_resets WHERE expires_at < now();
      DELETE FROM apple_nonces WHERE expires_at < now();
      DELETE FROM applied_mutations WHERE created_at < now() - interval '90 days';
      DELETE FROM rate_limits WHERE expire < extract(epoch FROM now()) * 1000;
      SELECT graphile_worker.complete_jobs(array_agg(id))
      FROM graphile_worker.jobs WHERE attempts >= max_attempts AND locked_at IS NULL;`);
  }

  return {
    tasks: {
      send_password_reset: sendPasswordReset,
      revoke_apple_grant: revokeAppleGrant,
      delete_expired_rows: deleteExpiredRows,
    },
    cronItems: [{ task: 'delete_expired_rows', match: '17 * * * *' }],
  };
}
