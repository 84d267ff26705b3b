import { MutationObserver, onlineManager } from '@tanstack/react-query';
import { ApiError } from './ApiError';
import { createQueryClient } from './createQueryClient';

afterEach(() => onlineManager.setOnline(true));

it('fails a write that is made offline instead of queueing it', async () => {
  const mutationFn = () => Promise.reject(new ApiError('unreachable'));
  const observer = new MutationObserver(createQueryClient(), { mutationFn });
  onlineManager.setOnline(false);

  void Promise.allSettled([observer.mutate()]);
  await jest.advanceTimersByTimeAsync(0);

  expect(observer.getCurrentResult().status).toBe('error');
});
