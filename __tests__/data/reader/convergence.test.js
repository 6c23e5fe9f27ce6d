import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {
  ANNOTATION_KINDS,
  HIGHLIGHT_COLOURS,
} from '@threefold/rules/annotations/schemas.js';
import {formatReference} from '@threefold/rules/references.js';
import fc from 'fast-check';
import {createReaderDevice} from '../../support/readerDevice.js';
import {startTestServer} from '../../support/testServer.js';

const SEED = 412;
const RUN_COUNT = 10;
const DEVICE_COUNT = 3;
const STEP_INTERVAL_MS = 60000;
const DEVICE_CLOCK_LAG_MS = 3600000;
const LOCATIONS = [
  {book: 'John', chapter: 3, verse: 16},
  {book: 'John', chapter: 3, verse: 17},
  {book: '1 John', chapter: 4, verse: 8},
];

const STEP_HANDLERS = {
  edit: (device, {change}) => device.saveChange(change),
  flush: (device) => device.account.outbox.flush(),
  pull: (device) =>
    Promise.allSettled([device.account.annotations.pullChanges()]),
  replay: (device) => device.proxy.replayWrites(),
  async relaunch(device) {
    await device.relaunchApp();
    await device.account.outbox.flush();
  },
  async expireSession(device, {networkMode}, member) {
    await device.expireSession();
    await device.signIn(member);
    device.proxy.setMode(networkMode);
    await device.account.outbox.flush();
  },
};

const changeArbitrary = fc
  .tuple(
    fc.constantFrom(...LOCATIONS),
    fc.oneof(
      fc
        .constantFrom(...HIGHLIGHT_COLOURS)
        .map((colour) => ({kind: 'highlight', colour})),
      fc.lorem().map((text) => ({kind: 'note', text})),
      fc.constant({kind: 'bookmark'}),
      fc
        .constantFrom(...ANNOTATION_KINDS)
        .map((kind) => ({kind, isDeleted: true})),
    ),
  )
  .map(([location, content]) => ({...location, ...content}));

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  networkMode: fc.constantFrom('forward', 'dropRequest', 'dropResponse'),
  type: fc.oneof(
    fc.constant('edit'),
    fc.constantFrom(...Object.keys(STEP_HANDLERS)),
  ),
  change: changeArbitrary,
});

let server;
before(async () => {
  server = await startTestServer();
  server.clock.advance(DEVICE_CLOCK_LAG_MS);
});
after(() => server.close());

function getAnnotationKey(annotation) {
  return `${annotation.kind} ${formatReference(annotation)}`;
}

/** Maps each annotation that exists after `changes`, in order, to its content. */
function reduceChanges(changes) {
  const lastChanges = new Map(
    changes.map((change) => [getAnnotationKey(change), change]),
  );
  return new Map(
    [...lastChanges]
      .filter(([, change]) => !change.isDeleted)
      .map(([key, {colour, text}]) => [key, colour ?? text]),
  );
}

async function listServerAnnotations(member) {
  const annotations = [];
  for (const kind of ANNOTATION_KINDS) {
    const {body} = await member.get(`/${kind}s`);
    annotations.push(
      ...body.items.map((row) => ({
        ...row,
        kind,
        isDeleted: row.deletedAt !== null,
      })),
    );
  }
  return annotations;
}

async function runSteps(steps, devices, member) {
  for (const step of steps) {
    server.clock.advance(STEP_INTERVAL_MS);
    devices.forEach(({services}) =>
      services.clock.setTime(services.clock.now() + STEP_INTERVAL_MS),
    );
    const device = devices[step.deviceIndex];
    device.proxy.setMode(step.networkMode);
    await STEP_HANDLERS[step.type](device, step, member);
  }
}

async function assertConvergence(steps) {
  const member = await server.signUpMember();
  const devices = await Promise.all(
    Array.from({length: DEVICE_COUNT}, () =>
      createReaderDevice(server, member),
    ),
  );
  try {
    await runSteps(steps, devices, member);
    // The first round uploads every queue, and the second downloads the result.
    for (const device of [...devices, ...devices]) {
      await device.syncChanges();
    }

    const expected = reduceChanges(
      steps.filter(({type}) => type === 'edit').map(({change}) => change),
    );
    assert.deepEqual(
      reduceChanges(await listServerAnnotations(member)),
      expected,
    );
    for (const device of devices) {
      assert.deepEqual(reduceChanges(device.listAnnotations()), expected);
      await device.relaunchApp();
      assert.deepEqual(reduceChanges(device.listAnnotations()), expected);
      assert.deepEqual(device.account.outbox.entries.getValue(), []);
    }
  } finally {
    devices.forEach((device) => device.close());
  }
}

test('three phones and the server converge on the last edit of each annotation', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: 20, maxLength: 50}),
      assertConvergence,
    ),
    {seed: SEED, numRuns: RUN_COUNT, endOnFailure: true},
  ));
