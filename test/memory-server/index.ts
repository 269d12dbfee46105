export {buildTeam, MAILED_CODE, PASSWORD} from './accounts';
export {ConnectionError, createFieldError, HttpError} from './errors';
export {MemoryServer} from './MemoryServer';
