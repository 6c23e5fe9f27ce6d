import {createOverlayGroup} from '../../../logic/app/overlayGroup.js';

let group;

function openOverlay({isUrgent = false} = {}) {
  const overlay = {
    isUrgent,
    present: jest.fn(),
    close: jest.fn(() => group.removeOverlay(overlay)),
  };
  group.addOverlay(overlay);
  return overlay;
}

beforeEach(() => {
  group = createOverlayGroup();
});

test('an overlay is presented only after the previous one is dismissed', () => {
  const sheet = openOverlay();

  const crisisPanel = openOverlay({isUrgent: true});

  expect(sheet.close).toHaveBeenCalledTimes(1);
  expect(crisisPanel.present).not.toHaveBeenCalled();
  jest.runAllTimers();
  expect(crisisPanel.present).toHaveBeenCalledTimes(1);
});

test('an ordinary overlay waits for an urgent one to close', () => {
  const crisisPanel = openOverlay({isUrgent: true});

  const sheet = openOverlay();
  jest.runAllTimers();

  expect(sheet.present).not.toHaveBeenCalled();
  crisisPanel.close();
  jest.runAllTimers();
  expect(sheet.present).toHaveBeenCalledTimes(1);
});
