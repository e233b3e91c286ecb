import type { Interpretation, RawCall } from '../partner-call';
import { readField, referencesOf, valuesOf } from './call-values';
import type { EndpointConfig } from './endpoint.config';
import { readCall } from './reading';
import { isCovered, signingOf } from './signature';
import { fillTemplate } from './template';

/** Interprets a call in a dialect that the operator's configuration describes. */
export const interpretDialect = (
  endpoint: EndpointConfig,
  call: RawCall,
): Interpretation => {
  const { fields, signature, rules, amount, replies } = endpoint;
  const valueOf = valuesOf(call);
  const signing = signingOf(signature, call, valueOf);
  const reading = readCall(endpoint, valueOf);
  const transactionId =
    'event' in reading
      ? reading.event.transactionId
      : readField(fields.transaction, valueOf);

  return {
    isSigned: secrets => secrets.some(signing.isSignedWith),
    signedText: signing.maskedText,
    unsigned: () =>
      [
        ...new Set([
          ...Object.values(fields).flatMap(referencesOf),
          ...rules.flatMap(rule => Object.keys(rule.when)),
          ...('from' in amount ? [amount.from] : []),
        ]),
      ].filter(reference => !isCovered(signature, reference)),
    reading,
    meaning:
      signature.reusable || !transactionId
        ? undefined
        : JSON.stringify([
            transactionId,
            readField(fields.step, valueOf),
            signing.values,
          ]),
    reply: outcome => {
      const { status, body } = {
        ...(outcome === 'refused'
          ? { status: 403, body: 'Refused' }
          : { status: 200, body: 'OK', ...replies.accepted }),
        ...replies[outcome],
      };
      return { status, body: fillTemplate(body, valueOf) };
    },
  };
};
