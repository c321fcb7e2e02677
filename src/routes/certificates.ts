export type CertificateRoutes = { Certificate: undefined };
