import { Camera } from 'expo-camera';
import type { Permission } from '../client/services/permission';
import { toPermissionStatus } from './expo-permission';

export function createCameraPermission(): Permission {
  return {
    getPermission: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
    requestPermission: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  };
}
