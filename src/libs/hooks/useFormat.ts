import { formatFor, type Format } from '../utils/format.utils';
import { useLanguage } from './useLanguage';

export const useFormat = (): Format => formatFor(useLanguage());
