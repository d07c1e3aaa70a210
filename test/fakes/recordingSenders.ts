/** A `PushSender` that records its messages and answers with `result`. */
export function createFakePushSender(result = 'delivered') {
  const messages = [];
  return {
    messages,
    async send(toUserId, title, body) {
      messages.push({ toUserId, title, body });
      return result;
    },
  };
}

export function createFakeMailSender() {
  const mails = [];
  return {
    mails,
    async sendMail(mail) {
      mails.push(mail);
    },
    getLastToken: () => mails.at(-1).text.match(/[0-9a-f]{64}/)[0],
  };
}
