declare module '@/content/bundled/*.json' {
  const bank: import('./content').BankFile;
  export default bank;
}
