export const guideErrors = {
  stale_version: 'Alterada por outro usuário — recarregue',
  guide_not_draft: 'Esta guia já foi enviada.',
  guide_is_draft: 'Envie esta guia primeiro.',
  guide_has_money: 'Anule antes os pagamentos e as glosas desta guia.',
  already_recorded:
    'A primeira tentativa foi salva antes de a conexão cair, sem estas alterações. Feche este formulário e corrija na guia.',
  already_voided: 'Este lançamento foi anulado.',
  rejection_has_dispute: 'Uma glosa com recurso não pode ser anulada.',
  dispute_already_open: 'Esta glosa tem um recurso aberto.',
  dispute_not_open: 'Este recurso já foi encerrado.',
  dispute_not_latest: 'Só o último recurso pode ser reaberto.',
  number_taken: 'Este convênio já tem uma guia com este número.',
  items_required: 'Adicione ao menos um item com valor antes de enviar.',
  before_service_date: 'A data não pode ser anterior ao atendimento.',
  after_submission_date:
    'O atendimento não pode ser posterior ao envio da guia.',
  overpayment:
    'São {{excess, money}} a mais do que a guia ainda tem a receber.',
  rejection_exceeds_open:
    'A glosa não pode passar dos {{max, money}} em aberto.',
  rejection_exceeds_item:
    'A glosa não pode passar dos {{max, money}} em aberto neste item.',
  claim_exceeds_rejection:
    'O valor recursado não pode passar de {{max, money}}.',
  recovered_exceeds_claim:
    'O valor recuperado não pode passar dos {{max, money}} recursados.',
  agreement_fixed: 'O convênio não pode mudar depois de haver lançamentos.',
  billed_below_posted:
    'O total não pode ficar abaixo dos {{min, money}} já recebidos ou glosados.',
  item_below_rejected:
    'O item {{procedureCode}} não pode ficar abaixo dos {{min, money}} glosados nele.',
  item_has_money:
    'O item {{procedureCode}} tem pagamentos ou glosas e não pode ser removido.',
};
