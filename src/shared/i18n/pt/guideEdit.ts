import type {guideEdit as english} from '../en/guideEdit';

export const guideEdit: typeof english = {
  guideEdit: {
    newTitle: 'Nova guia',
    editTitle: 'Editar guia',
    doctorsCompany: 'A do médico',
    payerNumberHint:
      'Opcional. Alguns demonstrativos trazem só o número da operadora ou a senha.',
    addItem: 'Adicionar item',
    editItem: 'Editar item',
    noItems: 'Adicione cada procedimento cobrado nesta guia.',
    saveDraft: 'Salvar rascunho',
    saveAndAdd: 'Salvar e criar outra',
    draft: {saved: 'Rascunho salvo', queued: 'Rascunho salvo neste aparelho'},
    checkFields: 'Confira estes campos: {{labels}}.',
    patientSuggestions: 'Pacientes já atendidos',
    procedureSuggestions: 'Procedimentos já cobrados',
    previousItems: 'Da última guia deste paciente',
    recentItems: 'Recentes neste convênio',
    saved: 'Guia salva',
    reloaded: 'Recarregada com as suas alterações. Revise e salve.',
  },
};
