export { smtpMailer, type Mail, type Mailer } from './auth/mailer';
export { buildServer } from './buildServer';
export { connectDatabase } from './db/connectDatabase';
export { migrate } from './db/migrate';
