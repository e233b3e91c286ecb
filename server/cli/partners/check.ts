import { stringify } from 'yaml';
import { judgeCalls } from '../../callbacks/callbacks.service';
import type { Judgement } from '../../callbacks/calls.queries';
import {
  findRefusal,
  screenCall,
  type ScreenedCall,
} from '../../callbacks/screening';
import { isHeld, isRefused, type Verdict } from '../../callbacks/verdicts';
import { Problem } from '../../libs/problem';
import { endpointsOf, type Endpoint } from '../../partners/endpoints';
import type { RawCall } from '../../partners/partner-call';
import { partnersSection, type Partner } from '../../partners/partners.config';
import { partnerWithId } from '../arguments';
import { readConfigFile } from '../config/config-file';
import type { AppContext } from '../context';
import { EXIT } from '../exit-codes';
import { print } from '../output';

export interface Sample {
  id: string;
  url: string;
  header?: string[];
  data?: string;
  endpoint?: string;
  from?: string;
  file?: string;
}

const MEANINGS: Partial<Record<Verdict, string>> = {
  applied: 'it would take effect',
  repeated: 'it would change nothing, having been heard before',
  test: 'it would be acknowledged and credit nothing',
  unmatched: 'it would be held, since it names no member or attempt of ours',
  over_cap: 'it would be held, being over "maxCoins"',
  unreadable: 'it would be held',
  reused_signature:
    'it would be held, since its signature has vouched for another call',
  bad_signature: 'it would be refused',
  wrong_address: 'it would be refused',
};

const rawCallOf = ({ url, header = [], data, from }: Sample): RawCall => ({
  method: data === undefined ? 'GET' : 'POST',
  // Split by hand: a URL parser would respell what was signed.
  url: url.replace(/\?.*/s, ''),
  query: url.replace(/^[^?]*\??/, ''),
  headers: Object.fromEntries([
    ['content-type', 'application/x-www-form-urlencoded'],
    ...header.map(line => {
      const [name = '', ...value] = line.split(':');
      return [name.trim().toLowerCase(), value.join(':').trim()];
    }),
  ]),
  body: data ?? '',
  address: from,
});

const chooseEndpoint = (
  partner: Partner,
  { url }: RawCall,
  named: string | undefined,
): Endpoint => {
  const endpoints = endpointsOf(partner);
  const endpoint = endpoints.find(({ name }) =>
    named ? name === named : endpoints.length === 1 || url.endsWith(`/${name}`),
  );
  if (!endpoint) {
    const names = endpoints.map(({ name }) => name).join(', ');
    throw new Problem(
      names
        ? `Choose with --endpoint: ${names}.`
        : `${partner.id} has no "endpoints" under "callbacks".`,
    );
  }
  return endpoint;
};

/** Takes the call as the server would, and undoes it. */
const rehearse = (
  { core, app }: AppContext,
  screened: ScreenedCall,
): Promise<Judgement> =>
  new Promise((resolve, reject) => {
    let judgement: Judgement | undefined;
    core.db
      .transaction(async tx => {
        [judgement] = await judgeCalls(tx, app.settleRewards, [{ screened }]);
        throw new Error('Only a rehearsal');
      })
      .catch((error: unknown) =>
        judgement ? resolve(judgement) : reject(error),
      );
  });

export const checkSample = async (
  context: AppContext,
  sample: Sample,
): Promise<void> => {
  const { core } = context;
  const get = sample.file
    ? await readConfigFile(context, sample.file)
    : core.config.get;
  const raw = rawCallOf(sample);
  const endpoint = {
    ...chooseEndpoint(
      partnerWithId(get(partnersSection), sample.id),
      raw,
      sample.endpoint,
    ),
    ...(!sample.from && { admits: () => true }),
  };

  const call = endpoint.interpret(raw);
  const refusal = findRefusal(core, endpoint, call, { ...raw, anyAge: true });
  const { verdict, memberId } = await rehearse(
    context,
    screenCall(core, endpoint, call, refusal),
  );
  const { reading } = call;
  const token = core.settings.secretNamed(endpoint.tokenEnv);

  const report = {
    'Path token': raw.url.split('/').includes(token)
      ? 'right'
      : 'not in this URL; a real call needs it',
    'Signed text': call.signedText,
    Signature: refusal === 'bad_signature' ? 'wrong' : 'right',
    'Not signed': call.unsigned().join(', ') || undefined,
    Event:
      'event' in reading ? { ...reading.event, callId: undefined } : undefined,
    Problem: 'problem' in reading ? reading.problem : undefined,
    Member: verdict === 'applied' ? memberId : undefined,
    Verdict: `${verdict} (${MEANINGS[verdict]})`,
  };
  print(stringify(report, { lineWidth: 0 }).trimEnd());
  if (isHeld(verdict) || isRefused(verdict)) {
    process.exitCode = EXIT.foundFault;
  }
};
