import * as z from 'zod';
import { trailerSchema, truckSchema } from '#rules/schemas/equipmentSchemas';
import { createFields, editFields, pageQuery } from '#rules/schemas/fields';
import { equipmentController } from '../controllers/equipmentController.js';

function routesFor(kind, schema) {
  const { list, create, edit } = equipmentController(kind);
  const editSchema = schema.partial().extend({ ...editFields, active: z.boolean().optional() });
  return [
    { route: `GET /${kind}s`, summary: `List ${kind}s`, access: 'member', query: pageQuery, run: list },
    {
      route: `POST /${kind}s`,
      summary: `Add a ${kind}`,
      access: 'admin',
      body: schema.extend(createFields),
      status: 201,
      run: create,
    },
    { route: `PATCH /${kind}s/:id`, summary: `Edit or retire a ${kind}`, access: 'admin', body: editSchema, run: edit },
  ];
}

export const equipmentRoutes = [...routesFor('truck', truckSchema), ...routesFor('trailer', trailerSchema)];
