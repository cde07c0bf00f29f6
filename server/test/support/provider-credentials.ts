/** The provider settings other than the three URLs, which depend on the test's ports. */
export const PROVIDER_CREDENTIALS = {
  WHATSAPP_API_VERSION: 'v25.0',
  WHATSAPP_PHONE_NUMBER_ID: '100200300400',
  WHATSAPP_ACCESS_TOKEN: 'test-access-token',
  WHATSAPP_APP_SECRET: 'test-app-secret',
  WHATSAPP_VERIFY_TOKEN: 'test-verify-token',
  KANNEL_USERNAME: 'test-send-user',
  KANNEL_PASSWORD: 'test-send-password',
  KANNEL_SENDER_NUMBER: '+15550100000',
  KANNEL_WEBHOOK_SECRET: 'test-webhook-secret-for-kannel',
};
