import { randomUUID } from 'node:crypto';
import { QUESTIONS } from '../../kyc/questions.js';
import { BANK, Operator, apply, liveTrader, picture, tryTransfer } from '../identity/people.js';
import { askForOptions, callAt } from '../options/support.js';
import { Caller } from '../support/caller.js';
import { startHarness } from '../support/harness.js';
import { APPLE } from '../support/listings.js';

export const PHOTO = await picture(16, 16).png().toBuffer();
export const RESTING = { symbol: 'AAPL', qty: '1', limitPrice: '150', tif: 'gtc' };
export const PLAN = {
  symbol: 'AAPL',
  amountUsd: '5',
  frequency: 'weekly',
  startDate: '2027-02-01',
};
export const RISK_ANSWERS = JSON.stringify(
  Object.fromEntries(QUESTIONS.map(({ id, options }) => [id, options[0].id])),
);

/** A server with every kind of caller. Each method makes a fresh thing for a route to work on. */
class Scene {
  #serial = 0;

  constructor(parts) {
    Object.assign(this, parts);
  }

  get account() {
    return { accountId: this.owner.accountId };
  }

  digits = () => String(10_000 + (this.#serial += 1));
  email = () => `${randomUUID()}@example.com`;
  phone = () => `+65 912${this.digits()}`;
  newcomer = () => this.harness.register();

  order = () => this.owner.place(RESTING);

  async plan() {
    await this.clear('autoinvest');
    return this.owner.post('/autoinvest', { ...this.account, ...PLAN });
  }

  async deposit(terms) {
    await this.clear('transfers', ({ status }) => status === 'pending');
    return (await tryTransfer(this.owner, { kind: 'deposit', amount: '25', ...terms })).body;
  }

  async bankDetails() {
    await this.clear('bank-accounts', ({ id }) => id !== this.owner.bank.id);
    return { ...BANK, accountNumber: `77${this.digits()}`, password: this.owner.login.password };
  }

  /** Keeps one of the owner's lists far from its limit. */
  async clear(list, isSpare = () => true) {
    for (const { id } of (await this.owner.list(list)).filter(isSpare).slice(5)) {
      await this.owner.request('DELETE', `/${list}/${id}`);
    }
  }

  post(author = this.owner, words = 'Watching $AAPL') {
    const form = new FormData();
    form.append('body', words);
    form.append('images', new Blob([PHOTO]), 'chart');
    return author.post('/posts', form);
  }

  async reportedPost() {
    const post = await this.post();
    await this.neighbour.post(`/posts/${post.id}/reports`, { reason: 'Spam' });
    return post;
  }

  async question() {
    const question = 'What is my cash balance?';
    const asked = await this.owner.post('/ai/questions', { question, ...this.account });
    await this.harness.settle();
    return asked;
  }

  async failedQuestion() {
    const { db } = this.harness.context;
    const { id } = await this.question();
    await db.write((transaction) =>
      db.models.AiQuestion.update({ status: 'failed' }, { where: { id }, transaction }),
    );
    return { id };
  }

  async application() {
    const applicant = await this.newcomer();
    await apply(applicant);
    return this.harness.context.kyc.latestOf(applicant.user.id);
  }

  optionsRequest = async () => askForOptions(await liveTrader(this.harness));

  async confirmation(description = 'Dividend from AAPL') {
    const { db } = this.harness.context;
    const holder = { ...this.account, userId: this.owner.user.id, createdAt: this.harness.now };
    const row = {
      id: randomUUID(),
      ...holder,
      kind: 'test',
      symbol: 'AAPL',
      description,
      payload: {},
    };
    await db.write((transaction) => db.saveAll(db.models.Confirmation, [row], transaction));
    return row;
  }
}

/** The `owner` has a live account with AAPL in it. `other` and `neighbour` are customers too. */
export async function startScene(options) {
  const METRICS_TOKEN = randomUUID();
  const harness = await startHarness({ env: { METRICS_TOKEN }, ...options });
  harness.context.corporate.confirmations.define('test', () => {});
  await harness.list(APPLE, '200');
  await harness.list(callAt('200'), '5');
  await harness.publishRates();

  const owner = await liveTrader(harness, '1000000');
  await owner.buy('AAPL', '10');
  return new Scene({
    harness,
    owner,
    other: await liveTrader(harness),
    neighbour: await harness.register(),
    visitor: harness.visitor,
    operator: await Operator.signedIn(harness),
    feed: harness.feeder,
    monitor: new Caller(harness, METRICS_TOKEN),
  });
}

export async function sceneFor(t, options) {
  const scene = await startScene(options);
  t.after(() => scene.harness.stop());
  return scene;
}
