import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import type {Mail} from '../../server/src/mail/mailer';

/** Starts an SMTP server on loopback that passes each message to `onMail` instead of delivering it. */
export const startMailCatcher = async (onMail: (mail: Mail) => void) => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, {envelope}, callback) => {
      simpleParser(stream).then(({subject = '', text = ''}) => {
        onMail({
          to: envelope.rcptTo.map(({address}) => address).join(),
          subject,
          text,
        });
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise<void>(resolve => smtpServer.close(resolve)),
  };
};
