import { type RequestHandler, type Response, Router, urlencoded } from 'express';
import { runTransaction } from '../database/transaction';
import { sendMessagePage, sendPage } from '../pages/sendPage';
import type { Dependencies } from '../types/dependencies';
import { checkPasswordResetValid, consumePasswordReset } from './passwordResetQueries';
import { hashPassword } from './passwords';
import { deleteUserSessions } from './sessionQueries';
import { updatePasswordHash } from './userQueries';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

type ResetHandler = RequestHandler<{ token: string }>;

function sendResetForm(response: Response, error?: string): void {
  const limits = { minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_LENGTH };
  sendPage(response, 'resetPassword', { title: 'Choose a new password', ...limits, error });
}

function sendExpiredPage(response: Response): void {
  sendMessagePage(response.status(404), {
    title: 'This link has expired',
    message: 'A link works once, for an hour. Ask for a new one on the sign-in screen of the app.',
  });
}

export function createAccountPageRouter({ pool }: Dependencies): Router {
  const showResetForm: ResetHandler = async (request, response) => {
    if (await checkPasswordResetValid(pool, request.params.token)) sendResetForm(response);
    else sendExpiredPage(response);
  };

  const resetPassword: ResetHandler = async (request, response) => {
    const password = typeof request.body?.password === 'string' ? request.body.password : '';
    if (password.length < MIN_PASSWORD_LENGTH || password.length > MAX_PASSWORD_LENGTH) {
      const error = `Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`;
      return sendResetForm(response.status(400), error);
    }
    const isReset = await runTransaction(pool, async (transaction) => {
      const userId = await consumePasswordReset(transaction, request.params.token);
      if (!userId) return false;
      await updatePasswordHash(transaction, userId, await hashPassword(password));
      await deleteUserSessions(transaction, userId);
      return true;
    });
    if (!isReset) return sendExpiredPage(response);
    sendMessagePage(response, {
      title: 'Password changed',
      message: "You're signed out on every device. Sign in with your new password.",
      action: { label: 'Open Lashline', url: 'lashline://' },
    });
  };

  return Router()
    .get('/reset-password/:token', showResetForm)
    .post('/reset-password/:token', urlencoded(), resetPassword);
}
