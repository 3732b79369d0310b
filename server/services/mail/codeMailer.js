import nodemailer from 'nodemailer';
import { Refusal } from '#rules/Refusal';

// The app gives up after 15 s, so a stuck mail server must fail sooner than that.
const TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

/** Returns a function that delivers a sign-in code: by e-mail, or to the terminal when no SMTP server is set. */
export function createCodeMailer({ smtpUrl, mailFrom }) {
  if (!smtpUrl) return async ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`);

  const transport = nodemailer.createTransport({ url: smtpUrl, ...TIMEOUTS });
  return async ({ email, code, minutes }) => {
    try {
      await transport.sendMail({
        from: mailFrom,
        to: email,
        subject: `${code} is your Trucking Management code`,
        text: `Enter ${code} to sign in. It works once, for ${minutes} minutes.\n\nIf you did not ask for it, ignore this message.`,
      });
    } catch (cause) {
      throw new Refusal('mail_failed', { cause });
    }
  };
}
