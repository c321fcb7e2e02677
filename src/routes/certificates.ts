export type CertificateRoutes = { Certificate: undefined; CertificateUpload: undefined };
