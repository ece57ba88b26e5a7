import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, it } from 'node:test';

import type { Services } from '@/domain/ports/services';
import { register, signIn, signOut } from '@/features/account/services/account';
import { readKeptBalance } from '@/features/purchase/services/balance';
import {
  buy,
  readPurchases,
  restorePurchases,
  retryPurchases,
} from '@/features/purchase/services/purchases';

import { type FakeServer, startFakeServer } from '../fake-server/startFakeServer';
import { TEST_PASSWORD } from '../fake-server/TestClient';
import { newDevice } from './syncDevices';

describe('buying', () => {
  let server: FakeServer;
  let services: Services;
  beforeEach(async () => {
    server = await startFakeServer();
    ({ services } = await newDevice(server));
    await register(services, 'buyer@example.com', TEST_PASSWORD);
  });
  afterEach(() => server.close());

  const packSeconds = async () => (await services.backend().balance()).packSeconds;
  const statuses = async () => (await readPurchases(services)).map(({ status }) => status);

  it('credits once when the answer is lost and the receipt is sent again', async () => {
    server.faults.set('POST /purchases', { drop: 'reply', times: 1 });
    assert.equal((await buy(services, 'pack5h')).status, 'pending');
    assert.equal(await readKeptBalance(services), null);
    await retryPurchases(services);
    await restorePurchases(services);
    assert.deepEqual([await statuses(), await packSeconds()], [['paid'], 18000]);
  });

  it('finds a payment that the store took just before the app died', async () => {
    const { billing } = services;
    const purchase: typeof billing.purchase = async (...order) => {
      await billing.purchase(...order);
      throw new Error('killed');
    };
    await assert.rejects(buy({ ...services, billing: { ...billing, purchase } }, 'pack1h'));
    await retryPurchases(services);
    assert.deepEqual([await statuses(), await packSeconds()], [['paid'], 3600]);
  });

  it('holds an unconfirmed receipt for the account that paid', async () => {
    server.faults.set('POST /purchases', { status: 503, times: 1 });
    await buy(services, 'pack1h');
    await signOut(services);
    await register(services, 'other@example.com', TEST_PASSWORD);
    await retryPurchases(services);
    await restorePurchases(services);
    assert.equal(await packSeconds(), 0);

    await signIn(services, 'buyer@example.com', TEST_PASSWORD);
    await retryPurchases(services);
    assert.equal(await packSeconds(), 3600);
  });

  it('fails a pending payment that the store then declines', async () => {
    await services.billing.testSwitch!.update({ outcome: 'pending' });
    await buy(services, 'pack1h');
    await retryPurchases(services);
    assert.deepEqual(await statuses(), ['pending']);
    await services.billing.testSwitch!.update({ outcome: 'failed' });
    await retryPurchases(services);
    assert.deepEqual([await statuses(), server.requestsTo('POST /purchases')], [['failed'], []]);
  });
});
