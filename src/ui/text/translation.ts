/** The keys of an English text module, with any strings. A missing or extra key is a type error. */
export type Translation<Module> = {
  [Key in keyof Module]: Module[Key] extends string ? string : Translation<Module[Key]>;
};
