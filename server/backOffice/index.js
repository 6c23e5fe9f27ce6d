import {Router} from 'express';

export function createBackOfficeFeature() {
  return {router: Router()};
}
