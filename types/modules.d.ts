declare module '@/content/bundled/*.json' {
  const bank: import('./content').BankFile;
  export default bank;
}

/** Metro turns an imported asset into its number. */
declare module '*.wav' {
  const asset: number;
  export default asset;
}

declare module '*.ttf' {
  const asset: number;
  export default asset;
}
