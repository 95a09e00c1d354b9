import { QUOTATION } from '../../text/quotations';

const PERSONAL = {
  named:
    /\b(?:writer|(?:boy|girl)friend|husband|wife|he|him|his|she|her)\b|남자 ?친구|여자 ?친구|[남여]친|남편|아내|글쓴이|그녀|신청인/i,
  spokenTo: /\b(?:I|me|my|you|your)\b|(?<![가-힣])(?:[내네제]가|[나너저][는를]|당신)/i,
};

/** A line that names neither party cannot swap them. Code says whose conduct it is about. */
export function objectToParties(line: string): string | null {
  const own = line.replace(QUOTATION, '');
  return PERSONAL.named.test(own) || PERSONAL.spokenTo.test(own) ? 'Mention neither person.' : null;
}

/** A line to send is from one of the two to the other. */
export function objectToThirdPerson(line: string): string | null {
  return PERSONAL.named.test(line) ? 'Say "you".' : null;
}
