import {deleteCircleData, exportCircleData} from './memberData.js';
import {createCircleRoutes} from './routes.js';

export function createCircleFeature(context) {
  return {
    routes: createCircleRoutes(context),
    exportMemberData: (userId) => exportCircleData(context, userId),
    deleteMemberData: deleteCircleData,
  };
}
