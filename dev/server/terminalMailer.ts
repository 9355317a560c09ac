import type { Mail, Mailer } from '@/server/src/mail/mailer';

type TerminalMailer = Mailer & {
  /** Returns the mail sent to `address`, oldest first. */
  listMail(address: string): Mail[];
};

export function createTerminalMailer(printText?: (text: string) => void): TerminalMailer {
  const sentMail: Mail[] = [];
  return {
    async sendMail(mail) {
      sentMail.push(mail);
      printText?.(`\nTo: ${mail.to}\nSubject: ${mail.subject}\n\n${mail.text}\n`);
    },
    listMail: (address) => sentMail.filter((mail) => mail.to === address.toLowerCase()),
  };
}
