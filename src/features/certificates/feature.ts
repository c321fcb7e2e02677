import type { CertificateRoutes } from '@/routes/certificates';

import type { Feature } from '../Feature';
import { CertificateScreen } from './screens/CertificateScreen';
import { CertificateUploadScreen } from './screens/CertificateUploadScreen';

export const certificatesFeature: Feature<CertificateRoutes> = {
  screens: {
    Certificate: { component: CertificateScreen },
    CertificateUpload: { component: CertificateUploadScreen, isForm: true },
  },
  writes: [],
};
