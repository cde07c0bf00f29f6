/** The GSM 03.38 default alphabet and its extension table: printable ASCII except the backtick, and more. */
const GSM_7_PATTERN = /^[\n\r -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*$/;

export function isGsm7Text(text: string): boolean {
  return GSM_7_PATTERN.test(text);
}
