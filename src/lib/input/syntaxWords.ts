import { isGreekLetterName, isSourceKeyword } from '../expression/names';
import { findCommonFunction } from './functionNames';
import { TEXT_WORDS } from './latex/symbols';
import { OPERATOR_WORD_PATTERN } from './tokens/operatorWords';
import { isPhraseWord } from './tokens/phrases';
import { isProseWord } from './tokens/prose';
import { NAME_ALIASES } from './tokens/words';

/** Whether input can read the word `name` as something other than a variable of that name. */
export function isSyntaxWord(name: string): boolean {
  if (name.length === 1) return false;
  const lowerCaseName = name.toLowerCase();
  if (isGreekLetterName(name)) return name === 'pi';
  return (
    isSourceKeyword(name) ||
    findCommonFunction(name) !== undefined ||
    TEXT_WORDS.has(lowerCaseName) ||
    NAME_ALIASES.has(lowerCaseName) ||
    OPERATOR_WORD_PATTERN.test(name) ||
    isProseWord(name) ||
    isPhraseWord(name) ||
    /^(d[A-Za-z]|Symbol|Function)$/.test(name)
  );
}
