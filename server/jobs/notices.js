import { sendDueMail } from "../actions/notices/sendMail.js";

export const noticeJobs = [{ name: "send-mail", schedule: "* * * * *", run: sendDueMail }];
