export {getLanguage, i18n, languages, type Language} from './i18n';
export {translateError} from './translateError';
