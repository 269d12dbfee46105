export {buildTeam, MAILED_CODE, PASSWORD, type Account} from './accounts';
export {createId} from './createId';
export {ConnectionError, createFieldError, HttpError} from './errors';
export {MemoryServer} from './MemoryServer';
