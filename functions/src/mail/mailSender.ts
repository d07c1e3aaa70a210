import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailSender {
  sendMail(mail: Mail): Promise<void>;
}

interface SmtpSettings {
  /** For example `smtps://user:password@smtp.example.com`. */
  url: string;
  from: string;
}

/** `getSettings` runs per mail, because a secret has no value until a request runs. */
export function createSmtpMailSender(getSettings: () => SmtpSettings): MailSender {
  return {
    async sendMail(mail) {
      const { url, from } = getSettings();
      await createTransport(url).sendMail({ ...mail, from });
    },
  };
}
