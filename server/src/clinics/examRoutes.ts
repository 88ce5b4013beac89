import { examChangesBody, newExamBody } from '@clinic-crm/core/accounts';

import { defineRoute, idParams, type RouteGroup } from '../http/route';
import { examShape, listOf, objectShape } from '../http/shapes';

import { addExam, changeExam, findExam } from './exams';

const examAnswer = objectShape({ exam: examShape });

export const examRoutes: RouteGroup = () => [
  defineRoute({
    method: 'GET',
    url: '/exams',
    summary: 'List the exam catalog',
    access: 'member',
    answer: objectShape({ exams: listOf(examShape) }),
    handle: async ({ store }) => ({ exams: (await store.directory()).exams }),
  }),
  defineRoute({
    method: 'POST',
    url: '/exams',
    summary: 'Add an exam',
    access: 'admin',
    body: newExamBody,
    status: 201,
    answer: examAnswer,
    handle: ({ store, body }) =>
      store.writeOnce({
        run: async tx => {
          const exam = await addExam(tx, body.name);
          return { receipt: { id: exam.id }, answer: { exam } };
        },
        replay: async (reader, { id }) => ({ exam: await findExam(reader, id) }),
      }),
  }),
  defineRoute({
    method: 'PATCH',
    url: '/exams/:id',
    summary: 'Rename, archive or restore an exam',
    access: 'admin',
    params: idParams,
    body: examChangesBody,
    answer: examAnswer,
    handle: async ({ store, params, body }) => ({
      exam: await store.write(tx => changeExam(tx, params.id, body)),
    }),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/exams/:id',
    summary: 'Archive an exam, which stays on its leads',
    access: 'admin',
    params: idParams,
    answer: examAnswer,
    handle: async ({ store, params }) => ({
      exam: await store.write(tx => changeExam(tx, params.id, { archived: true })),
    }),
  }),
];
