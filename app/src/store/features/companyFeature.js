const activeFirst = (left, right) => right.active - left.active;

export const companyFeature = {
  collections: {
    members: { topic: 'member', path: '/members', maxBytes: 200_000, keepFirst: activeFirst },
    trucks: { topic: 'truck', path: '/trucks', maxBytes: 100_000, keepFirst: activeFirst },
    trailers: { topic: 'trailer', path: '/trailers', maxBytes: 150_000, keepFirst: activeFirst },
  },
  frames: {
    'company.updated': (company, workspace) => workspace.setIdentity({ company }),
    'member.updated'(member, workspace) {
      if (member.id === workspace.identity().member?.id) workspace.setIdentity({ member });
    },
  },
};
