import {useCircleSync} from '../circle/useCircleSync.js';
import {useHelpLineSync} from '../crisis/helpLines.js';
import {usePlanSync} from '../learn/usePlanSync.js';
import {useGameSync} from '../play/useGameSync.js';
import {useAnnotationSync} from '../reader/useAnnotationSync.js';
import {useAccountSync} from './useAccountSync.js';

/** Runs each feature's synchronisation while a member is signed in. */
export function BackgroundSync() {
  useAccountSync();
  useAnnotationSync();
  usePlanSync();
  useGameSync();
  useCircleSync();
  useHelpLineSync();
  return null;
}
