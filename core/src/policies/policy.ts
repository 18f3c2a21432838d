interface PolicyTopic<Id extends string = string> {
  id: Id;
  title: string;
  text: string;
}

/** Plain text, which the app and the web pages show. Each adds the support address at the end. */
export interface Policy<Id extends string = string> {
  title: string;
  summary: string;
  topics: readonly PolicyTopic<Id>[];
}
