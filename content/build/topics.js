import path from 'node:path';
import { QUESTION_TYPES } from '@ascentile/rules/questionTypes';
import { CONTENT_DIRECTORY, readYaml } from './sources.js';

export function readTopics() {
  return readYaml(path.join(CONTENT_DIRECTORY, 'topics.yaml')).map((topic, index) => ({
    classicOnly: false,
    ...topic,
    section: QUESTION_TYPES[topic.type].section,
    order: index + 1,
  }));
}
