import { fieldsOf, tidied, type Field } from './fields';
import { BAD_CURSOR } from './search';

function noticeId(message: string): Field<string> {
  return tidied((typed) => (/^\d{1,15}$/.test(typed) ? typed : null), message);
}

const NO_NOTICE = 'Give the id of one of your notices.';

export const updatesRequestSchema = fieldsOf({ cursor: noticeId(BAD_CURSOR).optional() });
export const readUpToSchema = fieldsOf({ upTo: noticeId(NO_NOTICE) });
export const noticeIdSchema = fieldsOf({ id: noticeId(NO_NOTICE) });
