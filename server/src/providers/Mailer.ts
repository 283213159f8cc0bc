/** Mail is plain text, so that users' words need no escaping. */
export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendEmail(email: Email): Promise<void>;
}
