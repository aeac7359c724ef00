import type {
  Invite,
  InviteRequest,
  Member,
} from '../../domain/api/organizations';
import {api} from './api';
import {fetchAllPages} from './pagination';

interface Team {
  members: Member[];
  /** True when the requesting user is an owner. */
  canManage: boolean;
  /** The pending invites, which only an owner can list. */
  invites: Invite[];
}

/** Each mutation also refetches after a refusal, which usually means that another owner acted first. */
export const {
  useGetTeamQuery,
  useChangeRoleMutation,
  useRemoveMemberMutation,
  useSendInviteMutation,
  useRevokeInviteMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getTeam: build.query<Team, {userId: string | undefined}>({
      queryFn: async ({userId}, _api, _options, baseQuery) => {
        const {data: members, error} = await fetchAllPages<Member>(
          baseQuery,
          '/members',
        );
        if (error) {
          return {error};
        }
        const canManage = members.some(
          member => member.userId === userId && member.role === 'owner',
        );
        if (!canManage) {
          return {data: {members, canManage, invites: []}};
        }
        const invites = await fetchAllPages<Invite>(
          baseQuery,
          '/invites?status=pending',
        );
        return invites.error
          ? {error: invites.error}
          : {data: {members, canManage, invites: invites.data}};
      },
      providesTags: ['Organizations'],
    }),
    changeRole: build.mutation<Member, Pick<Member, 'userId' | 'role'>>({
      query: ({userId, role}) => ({
        method: 'PATCH',
        url: `/members/${userId}`,
        data: {role},
      }),
      invalidatesTags: ['Organizations'],
    }),
    removeMember: build.mutation<void, string>({
      query: userId => ({method: 'DELETE', url: `/members/${userId}`}),
      invalidatesTags: ['Organizations'],
    }),
    sendInvite: build.mutation<Invite, InviteRequest>({
      query: data => ({method: 'POST', url: '/invites', data}),
      invalidatesTags: ['Organizations'],
    }),
    revokeInvite: build.mutation<void, string>({
      query: id => ({method: 'DELETE', url: `/invites/${id}`}),
      invalidatesTags: ['Organizations'],
    }),
  }),
});
