import { once } from 'node:events';
import { accountRoutes } from '../../contract/accounts/routes';
import { callApi } from '../../src/services/api.service';
import { network, refuseWrites } from './support/network';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

const codeOfCall = () =>
  callApi(accountRoutes.signOut, {}).catch(error => error.code);

test('a call that has its answer leaves no timer running', async () => {
  refuseWrites();

  expect(await codeOfCall()).toBe('rate_limited');
  expect(jest.getTimerCount()).toBe(0);
});

test('a call with no answer times out after 15 seconds', async () => {
  network.gate = ({ signal }) =>
    once(signal, 'abort').then(() => signal.throwIfAborted());
  const ended = jest.fn();
  codeOfCall().then(ended);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(ended).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(ended).toHaveBeenCalledWith('timeout');
});
