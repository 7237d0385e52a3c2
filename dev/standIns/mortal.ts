// Cuts one run of the app off from the phone when it is killed: its calls
// never return, and the callbacks that it registered are never called.

type AnyFunction = (...args: unknown[]) => unknown;

export function mortal<T extends object>(target: T, isAlive: () => boolean): T {
  const guardCallback = (value: unknown) =>
    typeof value === 'function'
      ? (...args: unknown[]) =>
          isAlive() ? (value as AnyFunction)(...args) : undefined
      : value;

  return new Proxy(target, {
    get(object, key) {
      const member: unknown = Reflect.get(object, key);
      if (typeof member === 'function') {
        return (...args: unknown[]) =>
          isAlive()
            ? (member as AnyFunction).apply(object, args.map(guardCallback))
            : new Promise(() => {});
      }
      return member && typeof member === 'object'
        ? mortal(member, isAlive)
        : member;
    },
  });
}
