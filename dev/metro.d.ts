// What Metro adds to modules.

declare module '*.css';

declare namespace NodeJS {
  interface Require {
    context(
      folder: string,
      recursive?: boolean,
      filter?: RegExp
    ): <T>(file: string) => T;
  }
}
