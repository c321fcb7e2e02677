import type { CertificateRoutes } from '@/routes/certificates';

import type { Feature } from '../Feature';

export const certificatesFeature: Feature<CertificateRoutes> = { screens: {}, writes: [] };
