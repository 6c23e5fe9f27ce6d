import {seedMemberData} from '../../../dev/sampleData/index.js';
import {tourAppLock, tourSettings, tourWelcome} from './accounts.js';
import {tourCircle} from './circle.js';
import {tourChat, tourNewConversation} from './companion.js';
import {tourLesson, tourPlanFinder, tourPlans} from './learn.js';
import {tourGame} from './play.js';
import {tourNotes, tourReader, tourUnsentChanges} from './reader.js';
import {
  tourEmptyStates,
  tourFailureStates,
  tourOfflineStates,
} from './states.js';
import {createTourDriver} from './tourDriver.js';

/** An area with `hasSampleData` uses the sample account; the others a new one. */
export const TOUR_AREAS = [
  {name: 'Welcome', visitScreens: tourWelcome, isSignedOut: true},
  {name: 'Settings', visitScreens: tourSettings},
  {name: 'App lock', visitScreens: tourAppLock},
  {name: 'Reader', visitScreens: tourReader, hasSampleData: true},
  {name: 'Notes', visitScreens: tourNotes, hasSampleData: true},
  {name: 'Unsent changes', visitScreens: tourUnsentChanges},
  {name: 'Lesson', visitScreens: tourLesson, hasSampleData: true},
  {name: 'Plans', visitScreens: tourPlans, hasSampleData: true},
  {name: 'Plan finder', visitScreens: tourPlanFinder},
  {name: 'New conversation', visitScreens: tourNewConversation},
  {name: 'Chat', visitScreens: tourChat, hasSampleData: true},
  {name: 'Game', visitScreens: tourGame, hasSampleData: true},
  {name: 'Circle', visitScreens: tourCircle, hasSampleData: true},
  {name: 'Empty states', visitScreens: tourEmptyStates},
  {name: 'Offline states', visitScreens: tourOfflineStates},
  {name: 'Failure states', visitScreens: tourFailureStates},
];

/** Visits every screen of `area` on `phone`, awaiting `inspectScreen(name)` at each. */
export async function runTour({area, server, member, phone, inspectScreen}) {
  const contacts = [];
  if (area.hasSampleData) {
    contacts.push(
      await server.signUpMember({displayName: 'Ruth'}),
      await server.signUpMember({displayName: 'Daniel'}),
    );
    await seedMemberData({server, member, contacts});
  }
  if (!area.isSignedOut) {
    await phone.signIn(member);
  }
  const driver = createTourDriver(phone.page, inspectScreen);
  await area.visitScreens({driver, phone, server, member, contacts});
}
