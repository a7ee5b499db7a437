// fontkit asks for an ASCII TextDecoder as it loads and for each table's tag, but Expo's knows only UTF-8.
// ASCII is a subset of UTF-8, so where the label is unknown it is made another name for that.
try {
  new TextDecoder('ascii');
} catch {
  globalThis.TextDecoder = class extends TextDecoder {
    constructor(label?: string, options?: TextDecoderOptions) {
      super(label === 'ascii' ? 'utf-8' : label, options);
    }
  };
}
