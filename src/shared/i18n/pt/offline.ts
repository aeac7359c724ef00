import type {offline as english} from '../en/offline';

export const offline: typeof english = {
  offline: {
    banner: 'Sem conexão',
    guideUnavailable:
      'Os itens e o histórico desta guia aparecem quando a conexão voltar.',
    notesUnavailable: 'As notas anteriores aparecem quando a conexão voltar.',
    localSearch: 'Buscando só nas guias salvas neste aparelho.',
    refused_one: '{{count, number}} rascunho ou nota requer atenção em Guias',
    refused_other:
      '{{count, number}} rascunhos e notas requerem atenção em Guias',
    waiting: 'A sincronizar',
    waitingHint: 'Fica neste aparelho até a conexão voltar.',
    needsAttention: 'Requer atenção',
    needsAttentionHint: 'Não sincronizou. O que você digitou continua aqui.',
    noteOnGuide: 'Nota na guia {{number}}',
    showAll: 'Ver os {{total, number}}',
    showFewer: 'Ver menos',
    fix: 'Corrigir rascunho',
    discardDraft: 'Descartar rascunho',
    discardEdit: 'Descartar minhas alterações',
    discard: {
      draft: {
        title: 'Descartar este rascunho?',
        message:
          'Ele não foi sincronizado e será apagado de vez, com as suas notas.',
      },
      edit: {
        title: 'Descartar as suas alterações?',
        message: 'A guia fica como a sua organização a salvou por último.',
      },
      note: {
        title: 'Descartar esta nota?',
        message: 'Ela não foi sincronizada e será apagada de vez.',
      },
    },
  },
};
