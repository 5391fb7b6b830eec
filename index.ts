import { nativeDevice } from '@/device/native';
import { getApiUrl } from '@/device/native/apiUrl';
import { registerApp } from '@/registerApp';

registerApp({ device: nativeDevice, apiUrl: getApiUrl() });
