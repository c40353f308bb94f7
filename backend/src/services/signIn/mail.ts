import { hostOf, isLoopback } from '../../config/hosts.ts';
import type { Context } from '../../context.ts';
import { refusal } from '../refusal.ts';

const SMTP_TIMEOUT_MS = 8000;

/** Mails the code, or prints it in the terminal where there is no mail server.  */
export async function deliverCode(
  { settings, log }: Context,
  email: string,
  code: string,
  minutes: number,
): Promise<void> {
  if (!settings.smtpUrl) return console.log(`Sign-in code for ${email}: ${code}`);
  const { createTransport } = await import('nodemailer');
  try {
    await createTransport({
      url: settings.smtpUrl,
      requireTLS: !isLoopback(hostOf(settings.smtpUrl)),
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    }).sendMail({
      from: settings.mailFrom,
      to: { name: '', address: email },
      subject: `${code} is your CMA Planner code`,
      text: `Enter ${code} in CMA Planner to sign in. It works once, for ${minutes} minutes.\n\nIf you did not ask for it, you can ignore this email.\n`,
    });
  } catch (error) {
    log.error({ err: error }, 'A sign-in code could not be mailed');
    throw refusal('unavailable', 'The code could not be sent. Check the address and try again in a moment');
  }
}
