import { MAX_TEXT_LENGTH } from '@Constants/limits';
import { parseNumber } from '@Utils/parseNumber';
import { useTranslation } from 'react-i18next';

export interface TextRules {
  isRequired?: boolean;
  maxLength?: number;
}

export interface NumberRules {
  min: number;
  max: number;
  isInteger?: boolean;
  isRequired?: boolean;
}

/** Each function returns the message for the field, or undefined when `text` is valid. */
interface Validators {
  validateText: (text: string, rules?: TextRules) => string | undefined;
  validateNumber: (text: string, rules: NumberRules) => string | undefined;
}

export function useValidators(): Validators {
  const { t } = useTranslation();
  return {
    validateText: (text, { isRequired = false, maxLength = MAX_TEXT_LENGTH } = {}) => {
      const { length } = text.trim();
      if (isRequired && length === 0) return t('common.validation.required');
      return length > maxLength ? t('common.validation.tooLong', { maxLength }) : undefined;
    },
    validateNumber: (text, { min, max, isInteger = false, isRequired = false }) => {
      if (text.trim() === '') return isRequired ? t('common.validation.required') : undefined;
      const value = parseNumber(text);
      const isInRange = value !== null && value >= min && value <= max;
      if (isInRange && (!isInteger || Number.isInteger(value))) return undefined;
      return t(isInteger ? 'common.validation.integer' : 'common.validation.number', { min, max });
    },
  };
}
